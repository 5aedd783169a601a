export { AlbumsScreen as default } from '@/features/albums/screens/AlbumsScreen';
