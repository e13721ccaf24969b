import { View } from 'react-native';

import { Icon } from '@/components/common';
import { useTheme } from '@/contexts/ThemeContext';
import type { StepStatus } from '@/services/api/generated';
import { makeStyles, radii } from '@/styles';

export const MARKER_SIZE = 24;

/** An empty, half-filled or checked circle. */
export function StatusMarker({ status }: { status: StepStatus }) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={[styles.marker, styles[status]]}>
      {status === 'done' && <Icon name="checkmark-sharp" size={16} color={colors.onBrand} />}
      {status === 'in_progress' && <View style={styles.filledHalf} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  marker: { width: MARKER_SIZE, height: MARKER_SIZE, borderRadius: radii.pill, overflow: 'hidden' },
  todo: { borderWidth: 1.5, borderColor: colors.textSecondary },
  in_progress: { alignItems: 'flex-end', borderWidth: 2, borderColor: colors.primary },
  done: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.successFill },
  filledHalf: { flex: 1, width: '50%', backgroundColor: colors.primary },
}));
