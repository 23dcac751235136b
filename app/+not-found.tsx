export { UnknownLinkRedirect as default } from '@/components/shell/UnknownLinkRedirect';
