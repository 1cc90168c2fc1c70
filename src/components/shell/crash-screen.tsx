import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ScrollView } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/common/empty-state';
import { Button } from '@/components/ui/button';
import { t } from '@/translations';

interface CrashScreenProps {
  cause: 'render' | 'storage';
  onRetry: () => void;
}

export function CrashScreen({ cause, onRetry }: CrashScreenProps) {
  return (
    // A storage failure renders this screen outside the router's SafeAreaProvider.
    <SafeAreaProvider>
      <SafeAreaView style={{ flex: 1 }}>
        <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
          <EmptyState
            icon={TriangleAlert}
            tone="danger"
            title={t('errors.title')}
            message={t(`errors.crash.${cause}`)}
          >
            <Button label={t('common.retry')} onPress={onRetry} />
          </EmptyState>
        </ScrollView>
      </SafeAreaView>
    </SafeAreaProvider>
  );
}
