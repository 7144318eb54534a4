import HotelDetailScreen from './HotelDetailScreen';
import HotelsScreen from './HotelsScreen';

export const tabs = [
  {
    name: 'Hotels',
    title: 'Hotels',
    icon: 'bed-king',
    component: HotelsScreen,
    isVisible: () => true,
  },
];
export const screens = [
  { name: 'HotelDetail', component: HotelDetailScreen, permission: 'viewHotels' },
];
