import { formatDate } from '../dates.js';
import { formatAmount } from '../money.js';
import { formatCount } from '../text.js';

// A process reads its locale once, at startup, so deviceLocale.test.js runs this in a new one.
console.log(
  JSON.stringify({
    locale: new Intl.DateTimeFormat().resolvedOptions().locale,
    date: formatDate('2027-03-10'),
    amount: formatAmount('1620.00'),
    count: formatCount(5000, 'booking'),
  }),
);
