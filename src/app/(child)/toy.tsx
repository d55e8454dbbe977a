export { ToyScreen as default } from '@/components/screens/toy/ToyScreen';
