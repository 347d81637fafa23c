export { BlockedUsersPage } from './ui/BlockedUsersPage';
