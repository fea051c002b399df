export { ChildTabs as default } from '@/components/today/ChildTabs';
