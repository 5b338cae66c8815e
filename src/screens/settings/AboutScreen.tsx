import {Image, StyleSheet} from 'react-native';

import logo from '../../assets/logo.png';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/layout/Card';
import {InfoRow} from '../../components/layout/InfoRow';
import {ListCard} from '../../components/layout/ListCard';
import {Screen} from '../../components/layout/Screen';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {SPACING} from '../../theme/metrics';
import {INDEPENDENCE_TEXT, VERSION_TEXT} from './settingsText';

const STATEMENTS = [
  {
    icon: 'cloud-off',
    tone: 'accent',
    title: 'Works offline',
    text: 'There is no account and no server. Your records are stored on this phone.',
  },
  {
    icon: 'warning',
    tone: 'warning',
    title: 'Uninstalling erases your records',
    text: 'Export a backup first, and keep a copy away from this phone.',
  },
  {
    icon: 'storefront',
    tone: 'teal',
    title: 'Independent',
    text: INDEPENDENCE_TEXT,
  },
] as const;

export function AboutScreen() {
  return (
    <Screen header="About Talakita">
      <ScreenScrollView>
        <Card style={styles.identity}>
          <Image aria-hidden source={logo} style={styles.logo} />
          <AppText variant="title">Talakita</AppText>
          <AppText color="secondaryText">{VERSION_TEXT}</AppText>
        </Card>
        <ListCard>
          {STATEMENTS.map(statement => (
            <InfoRow key={statement.title} {...statement} />
          ))}
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xl,
  },
  logo: {width: 72, height: 72, marginBottom: SPACING.sm},
});
