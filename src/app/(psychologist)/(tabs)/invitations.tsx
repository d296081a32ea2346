export { InvitationListScreen as default } from '@/components/invitations/invitation-list-screen';
