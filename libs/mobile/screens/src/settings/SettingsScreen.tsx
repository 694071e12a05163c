import { useServices } from '@pinfold/services';
import {
  Card,
  IconTile,
  LargeTitle,
  ListRow,
  Screen,
  ScreenScrollView,
  SectionHeader,
  spacing,
  Text,
  TopBar,
  useCollapsedTitle,
} from '@pinfold/ui';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { TabScreenProps } from '../navigation/routes';
import { RecommendRow } from '../share/RecommendRow';
import { SyncCard } from '../sync-status/SyncCard';
import { AppearanceRow } from './AppearanceRow';
import { CoordinateFormatRow } from './CoordinateFormatRow';
import { DefaultCategoryRow } from './DefaultCategoryRow';
import { UnreadableRecordsNotice } from './unreadableRecords';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactElement {
  const { config } = useServices();
  const { collapsedTitle, handleScroll } = useCollapsedTitle('Settings');

  return (
    <Screen>
      <TopBar title={collapsedTitle} />
      <ScreenScrollView onScroll={handleScroll} scrollEventThrottle={16}>
        <LargeTitle title="Settings" />
        <UnreadableRecordsNotice />
        <SectionHeader title="Sync" />
        <SyncCard />
        <SectionHeader title="On this device" />
        <Card>
          <CoordinateFormatRow />
          <DefaultCategoryRow />
          <AppearanceRow />
        </Card>
        <SectionHeader title="Pinfold" />
        <Card>
          <RecommendRow />
          <ListRow
            title="Privacy"
            subtitle="No analytics, no tracking"
            leading={<IconTile glyph={ShieldCheck} />}
            onPress={() => navigation.navigate('Privacy')}
          />
        </Card>
        <Text variant="footnote" color="textSecondary" style={styles.version}>
          Pinfold {config.appVersion}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ version: { paddingTop: spacing.xl, textAlign: 'center' } });
