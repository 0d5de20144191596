import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { LowUsageNotice } from '../../components/conversation/LowUsageNotice';
import { MessageField } from '../../components/conversation/MessageField';
import { Button } from '../../components/ui/Button';
import { ensureAudioFile, getLineClip } from '../../domain/audioClips';
import type { Session } from '../../domain/conversation/session';
import { getLineTexts, getVarietyText } from '../../domain/lineText';
import type { Line } from '../../domain/models';
import { useRuntime } from '../../hooks/useRuntime';
import { useScript } from '../../hooks/useScript';

function SendButtons({ reply }: { reply: Line }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { sharing, audioFiles } = runtime.services;
  const { script } = useScript(reply.id);
  const textShare = useMutation({
    mutationFn: () => sharing.shareText(getVarietyText(getLineTexts(reply), script)),
  });
  const audioShare = useMutation({
    async mutationFn() {
      const clip = getLineClip(reply);
      await ensureAudioFile(runtime, clip);
      await sharing.shareAudio(await audioFiles.getUri(clip.path));
    },
  });

  return (
    <View style={styles.row}>
      <Button
        icon="share-outline"
        label={t('voiceNote.sendText', { language: t(`languages.${reply.targetLang}`) })}
        isCompact
        onPress={() => textShare.mutate()}
        style={styles.button}
      />
      <Button
        icon="volume-high"
        label={t('voiceNote.sendAudio')}
        variant="outlined"
        isCompact
        isLoading={audioShare.isPending}
        onPress={() => audioShare.mutate()}
        style={styles.button}
      />
    </View>
  );
}

export function ReplyComposer({ session }: { session: Session }) {
  const { t } = useTranslation();
  const latestLine = useStore(session.store, (state) => state.lines.at(-1));
  return (
    <>
      <LowUsageNotice />
      {latestLine?.speaker === 'user' && latestLine.status === 'ready' && <SendButtons reply={latestLine} />}
      <MessageField
        session={session}
        speaker="user"
        label={t('voiceNote.reply', { language: t(`languages.${session.conversation.userLang}`) })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  button: { flex: 1, paddingHorizontal: 8 },
});
