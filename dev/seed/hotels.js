export const HOTEL_NAMES = {
  alNoor: 'Al Noor Towers',
  qasr: 'Qasr Al Madinah',
  pearl: 'Corniche Pearl Resort',
  dadan: 'Dadan Desert Lodge',
  rawshan: 'Bayt Al Rawshan',
};

const defineRoomType = (name, maxOccupancy, netRatePerNight) => ({
  name,
  maxOccupancy,
  netRatePerNight,
});
const definePolicy = (freeUntilDaysBefore, penaltyPercent) => ({
  freeUntilDaysBefore,
  penaltyPercent,
});

const EXTRA_BED = { name: 'Extra bed', unitPrice: '50.00', unitBasis: 'perNight' };
const BREAKFAST = { name: 'Breakfast buffet', unitPrice: '45.00', unitBasis: 'perPersonNight' };
const HALF_BOARD = { name: 'Half board', unitPrice: '92.50', unitBasis: 'perPersonNight' };
const TRANSFER = { name: 'Airport transfer', unitPrice: '180.00', unitBasis: 'perStay' };
const CITY_TOUR = { name: 'Guided city tour', unitPrice: '350.00', unitBasis: 'perStay' };
const LATE_CHECK_OUT = { name: 'Late check-out', unitPrice: '120.00', unitBasis: 'perStay' };
const PARKING = { name: 'Valet parking', unitPrice: '37.50', unitBasis: 'perNight' };

export const HOTELS = [
  {
    name: HOTEL_NAMES.alNoor,
    city: 'Makkah',
    stars: 5,
    address: 'Ibrahim Al Khalil Road',
    cancellationPolicy: definePolicy(7, '50.00'),
    roomTypes: [
      defineRoomType('Deluxe Twin', 3, '400.00'),
      defineRoomType('Haram View King', 2, '650.00'),
      defineRoomType('Family Suite', 5, '950.00'),
    ],
    addOns: [EXTRA_BED, BREAKFAST, TRANSFER, CITY_TOUR, LATE_CHECK_OUT],
  },
  {
    name: 'Dar Al Sakinah',
    city: 'Makkah',
    stars: 4,
    address: 'Ajyad Street',
    cancellationPolicy: definePolicy(5, '30.00'),
    roomTypes: [defineRoomType('Twin', 2, '285.00'), defineRoomType('Quad', 4, '420.00')],
    addOns: [EXTRA_BED, BREAKFAST, TRANSFER],
  },
  {
    name: 'Manazil Al Rukban',
    city: 'Makkah',
    stars: 3,
    address: 'Al Aziziyah District',
    cancellationPolicy: definePolicy(3, '25.00'),
    roomTypes: [defineRoomType('Triple', 3, '165.50'), defineRoomType('Group Room', 6, '260.00')],
    addOns: [BREAKFAST, TRANSFER],
  },
  {
    name: HOTEL_NAMES.qasr,
    city: 'Madinah',
    stars: 5,
    address: 'King Fahd Road, Central Area',
    cancellationPolicy: definePolicy(10, '50.00'),
    roomTypes: [defineRoomType('Classic King', 2, '520.00'), defineRoomType('Suite', 4, '890.00')],
    addOns: [EXTRA_BED, BREAKFAST, HALF_BOARD, TRANSFER, CITY_TOUR],
  },
  {
    name: 'Nakheel Quba Hotel',
    city: 'Madinah',
    stars: 4,
    address: 'Quba Road',
    cancellationPolicy: definePolicy(7, '40.00'),
    roomTypes: [defineRoomType('Twin', 2, '240.00'), defineRoomType('Family Room', 5, '395.00')],
    addOns: [EXTRA_BED, BREAKFAST, CITY_TOUR],
  },
  {
    name: HOTEL_NAMES.pearl,
    city: 'Jeddah',
    stars: 5,
    address: 'North Corniche Road',
    cancellationPolicy: definePolicy(14, '100.00'),
    roomTypes: [
      defineRoomType('Sea View King', 3, '640.00'),
      defineRoomType('Villa', 6, '1850.00'),
    ],
    addOns: [BREAKFAST, HALF_BOARD, TRANSFER, PARKING, LATE_CHECK_OUT],
  },
  {
    name: HOTEL_NAMES.rawshan,
    city: 'Jeddah',
    stars: 3,
    address: 'Al Dhahab Street, Al Balad',
    cancellationPolicy: null,
    roomTypes: [defineRoomType('Heritage Room', 3, '310.00')],
    addOns: [BREAKFAST, CITY_TOUR],
  },
  {
    name: 'Najd Business Suites',
    city: 'Riyadh',
    stars: 4,
    address: 'Olaya Street',
    cancellationPolicy: definePolicy(1, '20.00'),
    roomTypes: [defineRoomType('Studio', 2, '330.00'), defineRoomType('Corner Suite', 3, '560.00')],
    addOns: [BREAKFAST, TRANSFER, PARKING, LATE_CHECK_OUT],
  },
  {
    name: 'Tuwaiq Gate Hotel',
    city: 'Riyadh',
    stars: 3,
    address: 'Eastern Ring Road',
    cancellationPolicy: definePolicy(2, '50.00'),
    roomTypes: [defineRoomType('Standard Double', 2, '215.00')],
    addOns: [],
  },
  {
    name: HOTEL_NAMES.dadan,
    city: 'AlUla',
    stars: 4,
    address: 'Ashar Valley Road',
    cancellationPolicy: definePolicy(21, '75.00'),
    roomTypes: [defineRoomType('Canyon Tent', 3, '920.00')],
    addOns: [HALF_BOARD, TRANSFER],
  },
  {
    name: 'Ward Al Hada Resort',
    city: 'Taif',
    stars: 4,
    address: 'Al Hada Ring Road',
    cancellationPolicy: definePolicy(5, '35.00'),
    roomTypes: [defineRoomType('Garden Room', 3, '375.00'), defineRoomType('Chalet', 6, '780.00')],
    addOns: [EXTRA_BED, BREAKFAST, HALF_BOARD],
  },
  {
    name: 'Marsa Al Lulu Hotel',
    city: 'Al Khobar',
    stars: 4,
    address: 'Prince Turki Street',
    cancellationPolicy: definePolicy(3, '50.00'),
    roomTypes: [defineRoomType('Gulf View Twin', 3, '345.00')],
    addOns: [EXTRA_BED, BREAKFAST, PARKING],
  },
];
