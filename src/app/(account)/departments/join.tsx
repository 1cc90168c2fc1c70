export { JoinDepartmentScreen as default } from '@/components/departments/join-department-screen';
