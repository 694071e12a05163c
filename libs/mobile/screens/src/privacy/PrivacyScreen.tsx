import {
  BackButton,
  Card,
  IconTile,
  LargeTitle,
  Screen,
  ScreenScrollView,
  SectionHeader,
  spacing,
  Text,
  TopBar,
  useCollapsedTitle,
} from '@pinfold/ui';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StackScreenProps } from '../navigation/routes';
import { PRIVACY_SECTIONS, type PrivacyTopic } from './privacySections';

export function PrivacyScreen({ navigation }: StackScreenProps<'Privacy'>): ReactElement {
  const { collapsedTitle, handleScroll } = useCollapsedTitle('Privacy');

  return (
    <Screen>
      <TopBar title={collapsedTitle} leading={<BackButton onPress={navigation.goBack} />} />
      {/* With no control inside, a hardware keyboard can scroll it only if it takes focus. */}
      <ScreenScrollView tabIndex={0} onScroll={handleScroll} scrollEventThrottle={16}>
        <LargeTitle title="Privacy" />
        <Text color="textSecondary">
          Pinfold has no analytics, no ads and no tracking, and it works without an account.
        </Text>
        {PRIVACY_SECTIONS.map(({ title, topics }) => (
          <Fragment key={title}>
            <SectionHeader title={title} />
            <Card>
              {topics.map((topic) => (
                <TopicRow key={topic.title} {...topic} />
              ))}
            </Card>
          </Fragment>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

function TopicRow({ glyph, title, description }: PrivacyTopic): ReactElement {
  return (
    <View style={styles.row}>
      <IconTile glyph={glyph} />
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: 14 },
  text: { flex: 1, gap: 2 },
});
