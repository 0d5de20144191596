import type { TargetVariety } from '@wakha/contract';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AudioClip } from '../../domain/audioClips';
import { type BilingualText, getDisplayTexts, getOtherScript, getVarietyText } from '../../domain/lineText';
import { stopPlayback } from '../../domain/playback';
import { useRuntime } from '../../hooks/useRuntime';
import { useScript } from '../../hooks/useScript';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { showErrorNotice, showSuccessNotice } from '../ui/notices';
import { Sheet } from '../ui/Sheet';
import { PlayerControls } from './PlayerControls';

const LONG_TEXT_LENGTH = 60;

interface PlayerSheetProps {
  texts: BilingualText;
  variety: TargetVariety;
  clip: AudioClip;
  firstAction: ReactNode;
  lastAction: ReactNode;
  onClose: () => void;
}

/** The player and actions that lines and phrases share. */
export function PlayerSheet({ texts, variety, clip, firstAction, lastAction, onClose }: PlayerSheetProps) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { sharing } = runtime.services;
  const { script, switchScript } = useScript(clip.id);
  const { source, translation } = getDisplayTexts(texts, script);

  useEffect(
    () => () => {
      if (runtime.playbackStore.getState().isLooping) stopPlayback(runtime);
    },
    [runtime],
  );

  function copyTranslation() {
    sharing.copyText(translation).then(() => showSuccessNotice(t('player.copied')), showErrorNotice);
  }

  function shareVarietyText() {
    sharing.shareText(getVarietyText(texts, script)).catch(showErrorNotice);
  }

  return (
    <Sheet title={t('player.title')} onClose={onClose}>
      <View>
        <AppText color="textSecondary" numberOfLines={3} isCentered followsScript>
          {source}
        </AppText>
        <AppText
          size={translation.length > LONG_TEXT_LENGTH ? 16 : 28}
          weight="bold"
          selectable
          isCentered
          followsScript
        >
          {translation}
        </AppText>
      </View>
      <PlayerControls clip={clip} />
      <View>
        {firstAction}
        <ListRow icon="copy-outline" label={t('player.copy')} onPress={copyTranslation} />
        <ListRow
          icon="swap-horizontal"
          label={t('player.switchScript')}
          value={getVarietyText(texts, getOtherScript(script))}
          onPress={switchScript}
        />
        <ListRow
          icon="share-outline"
          label={t('player.share', { language: t(`languages.${variety}`) })}
          onPress={shareVarietyText}
        />
        {lastAction}
      </View>
    </Sheet>
  );
}
