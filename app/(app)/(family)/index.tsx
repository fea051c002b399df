export { PickerScreen as default } from '@/components/picker/PickerScreen';
