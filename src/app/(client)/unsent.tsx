export { UnsentList as default } from '@/components/sync/unsent-list';
