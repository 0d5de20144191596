import type { TargetVariety } from '@wakha/contract';
import { useTranslation } from 'react-i18next';

import type { LineSpeaker } from '../domain/models';
import { COUNTERPART_TEXT, type CounterpartText } from '../locales/counterpart';

export type SpeakerText = Omit<CounterpartText, 'languageName'> & { speakAgain: string };

/** Prompts, statuses and errors in the language that `speaker` reads. */
export function useSpeakerText(speaker: LineSpeaker, variety: TargetVariety): SpeakerText {
  const { t } = useTranslation();
  const text =
    speaker === 'other'
      ? COUNTERPART_TEXT[variety]
      : {
          ...t('conversation', { returnObjects: true }),
          errors: t('errors', { returnObjects: true }),
          retry: t('common.retry'),
          cancel: t('common.cancel'),
        };
  return { ...text, speakAgain: text.errors.empty_audio };
}
