import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useAdapters } from '../adapters/AdaptersContext.js';
import { useTheme } from '../theme/ThemeContext.js';
import { Card } from './Card.js';
import { Column, Row } from './Stack.js';

export function SkeletonBlock({ width, height = 14, borderRadius = 6 }) {
  const { Shimmer } = useAdapters();
  const { colors } = useTheme();
  const isAnimated = !useReducedMotion();
  return (
    <View style={{ width, height }}>
      <Shimmer
        width="100%"
        {...{ height, borderRadius, isAnimated }}
        color={colors.skeleton}
        highlightColor={colors.skeletonHighlight}
      />
    </View>
  );
}

/** Wraps the blocks of one loading page. */
export function SkeletonPage({ children }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm" padding="lg" role="progressbar" aria-label={t('common.loading')} accessible>
      {children}
    </Column>
  );
}

export function ListSkeleton({ rowCount = 5 }) {
  return (
    <SkeletonPage>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} padding="lg">
          <Row gap="md">
            <SkeletonBlock width={44} height={44} borderRadius={12} />
            <Column gap="sm" isFlexible>
              <SkeletonBlock width={index % 2 === 0 ? '70%' : '55%'} />
              <SkeletonBlock width="40%" height={10} />
            </Column>
          </Row>
        </Card>
      ))}
    </SkeletonPage>
  );
}
