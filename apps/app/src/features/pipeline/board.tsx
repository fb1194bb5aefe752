import type { Stage } from '@crm/core/pipelines';
import { useEffect, useState, type ReactNode } from 'react';
import { Animated, ScrollView, useWindowDimensions, View } from 'react-native';
import { DragRoot } from '@/platform/drag-source';
import { makeStyles, useLayout } from '@/ui';
import { BoardContext, type BoardView } from './board-context';
import { Column } from './column';
import { CardFace } from './lead-card';
import { useBoardDrag } from './use-board-drag';

/** On a phone, how much of the next stage peeks in. */
const PEEK = 56;
const COLUMN = { narrowest: 232, widest: 340 };

interface BoardProps {
  stages: Stage[];
  view: BoardView;
  /** A lead that was just added, whose column is brought into view. */
  added: { id: string; stageId: string } | undefined;
}

export function Board({ stages, view, added }: BoardProps): ReactNode {
  const { isPhone } = useLayout();
  const styles = useStyles();
  const window = useWindowDimensions();
  const [width, setWidth] = useState(isPhone ? window.width : window.width - 206);
  const share = isPhone ? width - PEEK : (width - 12) / stages.length;
  const pitch = Math.floor(Math.min(Math.max(share, COLUMN.narrowest), COLUMN.widest));
  const { frameRef, scrollRef, onScroll, controls, held, targetId, position } = useBoardDrag(
    stages,
    pitch,
  );

  const addedIndex = stages.findIndex(({ id }) => id === added?.stageId);
  useEffect(() => {
    if (addedIndex >= 0) scrollRef.current?.scrollTo({ x: addedIndex * pitch, animated: false });
  }, [added, addedIndex, pitch, scrollRef]);

  return (
    <DragRoot style={styles.frame}>
      <View
        ref={frameRef}
        style={styles.frame}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      >
        <BoardContext value={{ ...view, drag: controls, heldId: held?.id }}>
          <ScrollView
            ref={scrollRef}
            horizontal
            onScroll={onScroll}
            scrollEventThrottle={1}
            snapToInterval={isPhone && !held ? pitch : undefined}
            decelerationRate="fast"
            contentContainerStyle={styles.columns}
          >
            {stages.map((stage) => (
              <Column
                key={stage.id}
                stage={stage}
                width={pitch}
                isTarget={stage.id === targetId && stage.id !== held?.stageId}
                addedId={stage.id === added?.stageId ? added.id : undefined}
              />
            ))}
          </ScrollView>
        </BoardContext>
        {held && (
          <Animated.View
            aria-hidden
            style={[
              styles.lifted,
              {
                width: pitch - 12,
                transform: [...position.getTranslateTransform(), { rotate: '1.5deg' }],
              },
            ]}
          >
            <CardFace lead={held} />
          </Animated.View>
        )}
      </View>
    </DragRoot>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow }) => ({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.sunken },
  columns: { paddingHorizontal: 6 },
  lifted: {
    position: 'absolute',
    pointerEvents: 'none',
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.accent,
    backgroundColor: colors.raised,
    boxShadow: shadow.overlay,
  },
}));
