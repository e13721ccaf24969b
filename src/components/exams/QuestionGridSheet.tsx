import { View } from 'react-native';

import { BottomSheet, Button, Chip, Icon, Row, Text, Touchable } from '@/components/common';
import { makeStyles, radii, sizes } from '@/styles';
import type { LocalSession } from '@/types/practice';

const COLUMN_COUNT = 6;
// Three digits must fit in a cell.
const CELL_MAX_FONT_SCALE = 1.3;

interface QuestionGridSheetProps {
  visible: boolean;
  session: LocalSession;
  blankCount: number;
  onSelect: (index: number) => void;
  onFinish: () => void;
  onClose: () => void;
}

export function QuestionGridSheet({
  session,
  blankCount,
  onSelect,
  onFinish,
  ...sheetProps
}: QuestionGridSheetProps) {
  const styles = useStyles();
  const { questionIds, drafts, flaggedIds, currentIndex } = session;

  return (
    <BottomSheet
      {...sheetProps}
      title="All questions"
      footer={<Button label="Finish" onPress={onFinish} />}
    >
      <Row wrap>
        <Chip label={`${questionIds.length - blankCount} answered`} tone="primary" />
        <Chip label={`${blankCount} blank`} />
        <Chip label={`${flaggedIds.length} flagged`} icon="flag" />
      </Row>
      <View style={styles.grid}>
        {questionIds.map((questionId, index) => (
          <GridCell
            key={questionId}
            questionNumber={index + 1}
            isAnswered={drafts[questionId] !== undefined}
            isFlagged={flaggedIds.includes(questionId)}
            isCurrent={index === currentIndex}
            onPress={() => onSelect(index)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

interface GridCellProps {
  questionNumber: number;
  isAnswered: boolean;
  isFlagged: boolean;
  isCurrent: boolean;
  onPress: () => void;
}

function GridCell({ questionNumber, isAnswered, isFlagged, isCurrent, onPress }: GridCellProps) {
  const styles = useStyles();
  const status = `${isAnswered ? 'answered' : 'blank'}${isFlagged ? ', flagged' : ''}`;

  return (
    <Touchable
      aria-label={`Question ${questionNumber}, ${status}`}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View
        style={[
          styles.cell,
          isAnswered ? styles.answered : styles.blank,
          isCurrent && styles.current,
        ]}
      >
        <Text
          variant="number"
          tone={isAnswered ? 'primary' : 'secondary'}
          maxFontSizeMultiplier={CELL_MAX_FONT_SCALE}
        >
          {questionNumber}
        </Text>
      </View>
      {isFlagged && (
        <View style={styles.flag}>
          <Icon name="flag" size={11} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -3 },
  touchTarget: { width: `${99.9 / COLUMN_COUNT}%`, padding: 3 },
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderWidth: 2,
    borderRadius: radii.tile,
  },
  answered: { borderColor: colors.primaryContainer, backgroundColor: colors.primaryContainer },
  blank: { borderColor: colors.border, borderStyle: 'dashed' },
  current: { borderColor: colors.primary },
  flag: {
    position: 'absolute',
    top: -2,
    right: -2,
    padding: 3,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
