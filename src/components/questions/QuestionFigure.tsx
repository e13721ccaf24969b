import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';

import { Icon, Touchable } from '@/components/common';
import { Overlay } from '@/components/common/Overlay';
import { useTheme } from '@/contexts/ThemeContext';
import { makeStyles, radii, spacing } from '@/styles';

import { FigureViewer } from './FigureViewer';

interface QuestionFigureProps {
  url: string;
  description: string;
}

const INITIAL_ASPECT_RATIO = 1.5;

export function QuestionFigure({ url, description }: QuestionFigureProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [aspectRatio, setAspectRatio] = useState(INITIAL_ASPECT_RATIO);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const closeViewer = () => setIsEnlarged(false);

  return (
    <>
      <Touchable
        aria-label={`Enlarge figure. ${description}`}
        onPress={() => setIsEnlarged(true)}
        style={styles.frame}
      >
        <Image
          source={{ uri: url }}
          contentFit="contain"
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          style={{ aspectRatio }}
        />
        <View style={styles.enlargeIcon}>
          <Icon name="expand-outline" size={18} color={colors.onFigure} />
        </View>
      </Touchable>
      <Overlay
        visible={isEnlarged}
        onRequestClose={closeViewer}
        renderContent={(progress) => (
          <FigureViewer
            url={url}
            description={description}
            aspectRatio={aspectRatio}
            progress={progress}
            onClose={closeViewer}
          />
        )}
      />
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    padding: spacing.sm,
    paddingTop: spacing.xl,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.figureBackground,
  },
  enlargeIcon: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
