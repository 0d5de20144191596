import { Image } from 'expo-image';

import celebrating from '../../../assets/mascot/celebrating.svg';
import greeting from '../../../assets/mascot/greeting.svg';
import listening from '../../../assets/mascot/listening.svg';
import reading from '../../../assets/mascot/reading.svg';
import sleeping from '../../../assets/mascot/sleeping.svg';
import speaking from '../../../assets/mascot/speaking.svg';
import thinking from '../../../assets/mascot/thinking.svg';

const POSE_IMAGES = { celebrating, greeting, listening, reading, sleeping, speaking, thinking };

export type MascotPose = keyof typeof POSE_IMAGES;

export function Mascot({ pose, size }: { pose: MascotPose; size: number }) {
  return (
    <Image
      aria-hidden
      source={POSE_IMAGES[pose]}
      contentFit="contain"
      style={{ width: size, height: size }}
    />
  );
}
