export { StatisticsScreen as default } from '@/components/statistics/statistics-screen';
