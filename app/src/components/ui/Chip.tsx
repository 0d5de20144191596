import { Button, type ButtonProps } from './Button';

interface ChipProps extends Pick<ButtonProps, 'label' | 'icon' | 'onPress'> {
  role: 'radio' | 'checkbox' | 'switch';
  isSelected: boolean;
}

export function Chip({ isSelected, ...props }: ChipProps) {
  return (
    <Button {...props} aria-checked={isSelected} variant={isSelected ? 'primary' : 'tinted'} isCompact />
  );
}
