import { useLocalSearchParams } from 'expo-router';

/** Returns the `[id]` segment of the current route. */
export function useRouteId(): string {
  return useLocalSearchParams<{ id: string }>().id;
}
