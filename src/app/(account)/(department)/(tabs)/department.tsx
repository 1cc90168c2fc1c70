export { DepartmentScreen as default } from '@/components/departments/department-screen';
