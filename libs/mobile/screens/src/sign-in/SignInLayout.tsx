import {
  BackButton,
  IconTile,
  Screen,
  ScreenScrollView,
  spacing,
  Text,
  TopBar,
  useScreenLayout,
  type Glyph,
} from '@pinfold/ui';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../navigation/routes';

interface SignInLayoutProps {
  glyph: Glyph;
  title: string;
  description: ReactNode;
  children: ReactNode;
}

export function SignInLayout({
  glyph,
  title,
  description,
  children,
}: SignInLayoutProps): ReactElement {
  const navigation = useAppNavigation();
  const { isTablet, isCompactHeight } = useScreenLayout();

  return (
    <Screen>
      <TopBar leading={<BackButton onPress={navigation.goBack} />} />
      <ScreenScrollView>
        <View style={[styles.content, isTablet && !isCompactHeight && styles.tabletContent]}>
          {/* In a low window the tile would push the field under the keyboard. */}
          {!isCompactHeight && <IconTile glyph={glyph} size={64} />}
          <View style={styles.heading}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text color="textSecondary">{description}</Text>
          </View>
          {children}
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: 420, alignSelf: 'center', gap: 20, paddingTop: 20 },
  tabletContent: { paddingTop: 96 },
  heading: { gap: spacing.xs },
});
