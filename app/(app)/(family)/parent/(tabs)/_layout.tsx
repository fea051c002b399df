export { ParentTabs as default } from '@/components/shell/ParentTabs';
