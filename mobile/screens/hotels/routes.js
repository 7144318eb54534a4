import AddHotelScreen from './AddHotelScreen';
import AvailabilityScreen from './AvailabilityScreen';
import EditHotelScreen from './EditHotelScreen';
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
  { name: 'AddHotel', component: AddHotelScreen, permission: 'editCatalog' },
  { name: 'EditHotel', component: EditHotelScreen, permission: 'editCatalog' },
  { name: 'Availability', component: AvailabilityScreen, permission: 'editCatalog' },
];
