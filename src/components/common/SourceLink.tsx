import { openBrowserAsync } from 'expo-web-browser';
import { View } from 'react-native';

import { showToast } from '@/store/toastStore';
import { makeStyles, radii, sizes, spacing } from '@/styles';

import { Chip } from './Chip';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SourceLinkProps {
  title: string;
  subtitle?: string;
  /** Without a URL, the row is static. */
  url?: string | null;
  /** Replaces the book icon. */
  citationNumber?: number;
  variant?: 'plain' | 'card';
}

async function openSource(url: string): Promise<void> {
  try {
    await openBrowserAsync(url);
  } catch {
    showToast({ message: 'That link didn’t open. Try again.', tone: 'danger' });
  }
}

export function SourceLink({
  title,
  subtitle,
  url,
  citationNumber,
  variant = 'plain',
}: SourceLinkProps) {
  const styles = useStyles();
  const rowStyle = [styles.row, variant === 'card' && styles.card];
  const content = (
    <>
      {citationNumber === undefined ? (
        <Icon name="book-outline" tone="secondary" />
      ) : (
        <Chip label={String(citationNumber)} tone="primary" />
      )}
      <View style={styles.titles}>
        <Text variant="label">{title}</Text>
        {subtitle ? (
          <Text variant="caption" tone="secondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
    </>
  );

  if (!url) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable role="link" onPress={() => openSource(url)} style={rowStyle}>
      {content}
      <Icon name="open-outline" size={18} tone="secondary" />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  card: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  titles: { flex: 1 },
}));
