export { OccupanciesScreen as default } from '@/components/occupancies/occupancies-screen';
