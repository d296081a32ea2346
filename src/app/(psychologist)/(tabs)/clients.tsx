export { ClientListScreen as default } from '@/components/clients/client-list-screen';
