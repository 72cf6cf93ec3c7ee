/** Sample titles with a property that tests rely on. */
export const SAMPLE_KEYS = {
  /** "Dune", 2021. Every offer kind in FR, GB and US; by subscription on Lanterna and Orbiteo+. */
  duneFilm: 'film:438631',
  /** "Dune", 1984. Offered in US only. */
  duneFilm1984: 'film:841',
  duneBook: 'book:OL0001W',
  itFilm: 'film:346364',
  itBook: 'book:OL0002W',
  film1917: 'film:530915',
  bladeRunner2049: 'film:335984',
  /** "Amélie". */
  accentedFilm: 'film:194',
  /** "Dr. Strangelove or: How I Learned to Stop Worrying and Love the Bomb". */
  longTitleFilm: 'film:935',
  /** "Casablanca". */
  filmWithoutOffers: 'film:289',
  /** "The Salt Meridian": SF and Adventure, released in 12 days. */
  upcomingFilm: 'film:9000000001',
  /** Five seasons of 7, 13, 13, 13 and 16 episodes. */
  breakingBad: 'series:1396',
  /** "Shadow and Bone": two seasons of eight aired episodes. */
  twoSeasonSeries: 'series:85720',
  /** "The Lighthouse Shift": seasons of 6 and 8. S2E4 aired 3 days ago, and S2E5 airs in 4 days. */
  airingSeries: 'series:9000000101',
  /** "Sherlock": two specials, and four seasons of three episodes. */
  seriesWithSpecials: 'series:19885',
  /** "One Piece": 1,100 episodes, whose numbers continue across seasons. */
  longSeries: 'series:37854',
  /** "Orbit Nine Canteen": SF and Comedy, first aired in 19 days. */
  upcomingSeries: 'series:9000000102',
} as const;
