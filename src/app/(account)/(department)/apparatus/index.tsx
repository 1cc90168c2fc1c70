export { ApparatusListScreen as default } from '@/components/apparatus/apparatus-list-screen';
