export { CreateDepartmentScreen as default } from '@/components/departments/create-department-screen';
