export { NoteScreen as default } from '@/components/activity/note-screen';
