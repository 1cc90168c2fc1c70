export { DepartmentPickerScreen as default } from '@/components/departments/department-picker-screen';
