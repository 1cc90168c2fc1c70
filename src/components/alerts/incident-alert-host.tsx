import { router } from 'expo-router';
import Siren from 'lucide-react-native/icons/siren';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useIncidentAlerts } from '@/hooks/alerts/use-incident-alerts';
import { joinDetails } from '@/lib/text';
import { t } from '@/translations';

/** Shows the banner of a new incident above `children`, so that it covers none of their controls. */
export function IncidentAlertHost({ children }: { children: ReactNode }) {
  const { newIncidents, dismissAlert } = useIncidentAlerts();
  const [incident, ...others] = newIncidents;
  const insets = useSafeAreaInsets();
  const insetsBelowBanner = useMemo(() => ({ ...insets, top: 0 }), [insets]);

  function openIncident(id: string) {
    dismissAlert(id);
    // `push` keeps the current screen, and what was typed into it, under the incident.
    router.push(`/incidents/${id}`);
  }

  return (
    <View className="flex-1">
      {incident && (
        <View
          role="alert"
          className="flex-row items-center bg-danger-fill"
          style={{
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingRight: insets.right + 4,
          }}
        >
          <Pressable
            onPress={() => openIncident(incident.id)}
            className="min-h-16 flex-1 flex-row items-center gap-3 py-2 pl-4"
          >
            <Icon as={Siren} color="on-fill" size={28} />
            <View className="flex-1">
              <Text variant="label" maxFontSizeMultiplier={1.4} className="text-on-fill">
                {joinDetails(
                  t('alerts.title'),
                  t(`incidents.types.${incident.type}`),
                  others.length > 0 && t('alerts.moreCount', { count: others.length }),
                )}
              </Text>
              <Text
                variant="heading"
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
                className="text-on-fill"
              >
                {incident.address}
              </Text>
            </View>
          </Pressable>
          <IconButton
            icon={X}
            color="on-fill"
            label={t('alerts.dismiss')}
            onPress={() => dismissAlert(incident.id)}
          />
        </View>
      )}
      <SafeAreaInsetsContext value={incident ? insetsBelowBanner : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}
