export { OverviewMapScreen as default } from '@/components/map/overview-map-screen';
