import { type ReactElement, type ReactNode, useState } from 'react';

import type { ConversationMode, Line } from '../../domain/models';
import { useAutoScroll } from '../../hooks/useAutoScroll';
import { CardList } from '../layout/CardList';
import { LinePlayerSheet } from '../player/LinePlayerSheet';
import { LineBubble } from './LineBubble';

interface LineThreadProps {
  lines: Line[];
  mode: ConversationMode;
  followsNewLines: boolean;
  header?: ReactElement;
  renderActions?: (line: Line) => ReactNode;
}

export function LineThread({ lines, mode, followsNewLines, header, renderActions }: LineThreadProps) {
  const [playerLine, setPlayerLine] = useState<Line | null>(null);
  const autoScrollProps = useAutoScroll<Line>(followsNewLines);
  return (
    <>
      <CardList
        {...autoScrollProps}
        data={lines}
        keyExtractor={(line) => line.id}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{
          disabled: true,
          startRenderingFromBottom: followsNewLines && mode === 'chat',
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
