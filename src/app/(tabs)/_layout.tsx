export { AppTabs as default } from '@/setup/AppTabs';
