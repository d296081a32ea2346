export { GroupStack as default } from '@/components/navigation/group-stack';
