import { generateAppIcons } from './appIcons.js';
import { generateArt } from './art.js';
import { generateCities } from './cities.js';
import { generateCountries } from './countries.js';
import { generateDemoImages } from './demoImages.js';
import { generateFonts } from './fonts.js';

await generateFonts();
await generateCities();
await generateCountries();
await generateArt();
await generateAppIcons();
await generateDemoImages();
