import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADII, SPEAKER_COLORS } from '../../constants/theme';
import { getLineClip } from '../../domain/audioClips';
import { getDisplayTexts, getLineTexts } from '../../domain/lineText';
import type { ConversationMode, Line } from '../../domain/models';
import { useScript } from '../../hooks/useScript';
import { createStyleHook } from '../../hooks/useTheme';
import { PlayButton } from '../player/PlayButton';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { LineStatusRow } from './LineStatusRow';
import { PriceHints } from './PriceHints';

interface LineBubbleProps {
  line: Line;
  mode: ConversationMode;
  onOpenPlayer: (line: Line) => void;
  /** Buttons under the text. */
  children?: ReactNode;
}

export function LineBubble({ line, mode, onOpenPlayer, children }: LineBubbleProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { script } = useScript(line.id);
  const { source, translation } = getDisplayTexts(getLineTexts(line), script);
  const isSpeakerKnown = mode !== 'side' || line.sourceText !== '';

  const sourceSection = source !== '' && (
    <View style={styles.source}>
      <AppText size={12} weight="semibold" color={SPEAKER_COLORS[line.speaker].foreground}>
        {t(`languages.${line.sourceLang}`)}
      </AppText>
      <AppText color="textSecondary" followsScript>
        {source}
      </AppText>
    </View>
  );

  return (
    <View
      style={[
        styles.bubble,
        isSpeakerKnown ? styles[line.speaker] : styles.unknownSpeaker,
        mode === 'voicenote' && line.speaker === 'other' && styles.fullWidth,
        line.status === 'failed' && styles.failed,
      ]}
    >
      {line.status === 'ready' ? (
        <>
          <View style={styles.readyRow}>
            <Touchable
              accessibilityHint={t('player.open')}
              onPress={() => onOpenPlayer(line)}
              style={styles.texts}
            >
              {sourceSection}
              <AppText size={20} weight="semibold" followsScript>
                {translation}
              </AppText>
            </Touchable>
            <PlayButton
              clip={getLineClip(line)}
              icon="volume-high"
              variant="raised"
              label={t('player.replay')}
            />
          </View>
          <PriceHints line={line} />
        </>
      ) : (
        <>
          {sourceSection}
          <LineStatusRow line={line} />
        </>
      )}
      {children}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bubble: { width: '88%', alignItems: 'flex-start', gap: 4, padding: 12, borderRadius: RADII.card },
  user: { alignSelf: 'flex-end', borderTopEndRadius: 4, backgroundColor: colors.userSurface },
  other: { alignSelf: 'flex-start', borderTopStartRadius: 4, backgroundColor: colors.counterpartSurface },
  unknownSpeaker: { alignSelf: 'center', backgroundColor: colors.accentSurface },
  fullWidth: { width: '100%' },
  failed: { backgroundColor: colors.errorSurface },
  source: {
    alignSelf: 'stretch',
    paddingBottom: 8,
    marginBottom: 8,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  readyRow: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  texts: { flex: 1, paddingBottom: 4 },
}));
