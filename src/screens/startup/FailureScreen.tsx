import {makeStyles} from '@rneui/themed';
import {ScrollView} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {EmptyState} from '../../components/feedback/EmptyState';
import {AppButton} from '../../components/inputs/AppButton';
import {Card} from '../../components/layout/Card';
import {SPACING} from '../../theme/metrics';

interface FailureScreenProps {
  title: string;
  message: string;
  /** Omit it if a retry cannot succeed. */
  onRetry?: () => void;
}

/** Replaces the whole app, so it does not depend on a navigator. */
export function FailureScreen({title, message, onRetry}: FailureScreenProps) {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <Card>
          <EmptyState
            icon="error-outline"
            tone="error"
            title={title}
            message={message}>
            {onRetry && (
              <AppButton label="Retry" icon="refresh" onPress={onRetry} />
            )}
          </EmptyState>
        </Card>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = makeStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.header},
  content: {flexGrow: 1, justifyContent: 'center', padding: SPACING.lg},
}));
