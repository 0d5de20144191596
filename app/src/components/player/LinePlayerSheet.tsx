import { getLineClip } from '../../domain/audioClips';
import { getLineTexts } from '../../domain/lineText';
import type { Line } from '../../domain/models';
import { getLinePhraseText } from '../../domain/phrases';
import { BookmarkAction } from './BookmarkAction';
import { CheckMeaningAction } from './CheckMeaningAction';
import { PlayerSheet } from './PlayerSheet';

export function LinePlayerSheet({ line, onClose }: { line: Line; onClose: () => void }) {
  return (
    <PlayerSheet
      texts={getLineTexts(line)}
      variety={getLinePhraseText(line).targetLang}
      clip={getLineClip(line)}
      firstAction={<BookmarkAction line={line} />}
      lastAction={line.speaker === 'user' && <CheckMeaningAction line={line} />}
      onClose={onClose}
    />
  );
}
