import type { FontSize } from '../../constants/theme';

export interface TextArea {
  width: number;
  height: number;
}

export const MIN_FONT_SIZE = 16;
const LARGER_FONT_SIZES = [36, 28, 20] as const;
/** In ems, with an allowance for the space that wrapping leaves at line ends. */
const CHARACTER_WIDTH = 0.58;
const LINE_HEIGHT = 1.5;

/** Estimates the largest size at which `paragraphs` fit in `area`. Text that needs the minimum may scroll. */
export function getFittingFontSize(paragraphs: string[], area: TextArea, fontScale: number): FontSize {
  function estimateHeight(fontSize: number): number {
    const lineCounts = paragraphs.map((paragraph) =>
      Math.ceil((paragraph.length * fontSize * CHARACTER_WIDTH) / area.width),
    );
    return lineCounts.reduce((total, lineCount) => total + lineCount, 0) * fontSize * LINE_HEIGHT;
  }
  return (
    LARGER_FONT_SIZES.find((fontSize) => estimateHeight(fontSize * fontScale) <= area.height) ?? MIN_FONT_SIZE
  );
}
