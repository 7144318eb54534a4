const MAX_ADULTS_PER_ROOM = 2;

/** Given and family names by nationality, each in one script. */
const NAMES_BY_NATIONALITY = {
  SA: {
    givenNames: ['محمد', 'أحمد', 'فاطمة', 'نورة', 'عبد الرحمن', 'سارة', 'خالد', 'ريم', 'إبراهيم'],
    familyNames: ['عبد الله', 'العتيبي', 'الغامدي', 'القحطاني', 'الزهراني', 'الشمري'],
  },
  JO: {
    givenNames: ['Ahmad', 'Lina', 'Zaid', 'Dana', 'Yazan', 'Salma', 'Hamza', 'Maryam', 'Faris'],
    familyNames: ['Al Khatib', 'Obeidat', 'Nabulsi', 'Haddadin', 'Abu Zaid', 'Shahin'],
  },
  EG: {
    givenNames: ['Mostafa', 'Heba', 'Karim', 'Dina', 'Amr', 'Yasmin', 'Sherif', 'Nada', 'Hany'],
    familyNames: ['El Sayed', 'Fahmy', 'Abdel Aziz', 'Soliman', 'Ragab', 'Ghoneim'],
  },
  TR: {
    givenNames: ['Elif', 'Mehmet', 'Ayşe', 'İbrahim', 'Zeynep', 'Çağrı', 'Gül', 'Ömer', 'Işıl'],
    familyNames: ['Şahin', 'Yılmaz', 'Öztürk', 'Çelik', 'Aydın', 'Doğan', 'Kılıç'],
  },
  PK: {
    givenNames: ['عائشہ', 'بلال', 'زینب', 'حمزہ', 'ثناء', 'عثمان', 'مہوش', 'طیب', 'نگہت'],
    familyNames: ['چوہدری', 'صدیقی', 'قریشی', 'بٹ', 'ملک', 'انصاری'],
  },
  ID: {
    givenNames: ['Yusuf', 'Siti', 'Budi', 'Dewi', 'Rizky', 'Amina', 'Agus', 'Putri', 'Fajar'],
    familyNames: ['Rahman', 'Santoso', 'Wijaya', 'Hidayat', 'Nasution', 'Pratama', 'Syafi’i'],
  },
};

/** Returns a family of up to 9 guests that needs, and fits in, `rooms` rooms. */
export function generateGuests(random, { nationality, rooms, maxOccupancy }) {
  const { givenNames, familyNames } = NAMES_BY_NATIONALITY[nationality];
  const familyName = random.pickone(familyNames);
  const guestCount = random.integer({ min: rooms, max: rooms * maxOccupancy });
  return random.pickset(givenNames, guestCount).map((givenName, index) => ({
    fullName: `${givenName} ${familyName}`,
    nationality,
    type: index < rooms * MAX_ADULTS_PER_ROOM ? 'adult' : 'child',
  }));
}
