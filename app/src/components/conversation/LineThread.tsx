import { type ReactElement, type ReactNode, useState } from 'react';

import type { ConversationMode, Line } from '../../domain/models';
import { CardList } from '../layout/CardList';
import { LinePlayerSheet } from '../player/LinePlayerSheet';
import { LineBubble } from './LineBubble';

/** The list follows new lines while its end is within this fraction of a viewport. */
const FOLLOW_THRESHOLD = 0.25;

interface LineThreadProps {
  lines: Line[];
  mode: ConversationMode;
  followsNewLines: boolean;
  header?: ReactElement;
  renderActions?: (line: Line) => ReactNode;
}

export function LineThread({ lines, mode, followsNewLines, header, renderActions }: LineThreadProps) {
  const [playerLine, setPlayerLine] = useState<Line | null>(null);
  return (
    <>
      <CardList
        data={lines}
        keyExtractor={(line) => line.id}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{
          autoscrollToBottomThreshold: followsNewLines ? FOLLOW_THRESHOLD : undefined,
        }}
        renderItem={({ item: line }) => (
          <LineBubble line={line} mode={mode} onOpenPlayer={setPlayerLine}>
            {renderActions?.(line)}
          </LineBubble>
        )}
      />
      {playerLine && <LinePlayerSheet line={playerLine} onClose={() => setPlayerLine(null)} />}
    </>
  );
}
