import { readPasted } from '@/features/places/domain/pastedPlace';

const point = { lat: 34.1184, lon: -118.3004 };
const unnamed = { point, name: '' };
const named = { point, name: 'Griffith Observatory' };

// prettier-ignore
test.each([
  ['34.1184, -118.3004', unnamed],
  ['(34.1184 −118.3004)', unnamed],
  ['34.1184° N, 118.3004° W', unnamed],
  ['\u200E34,1184, -118,3004.', unnamed],
  ['34°07\'06.24"N 118°18\'01.44"W', unnamed],
  ['https://maps.google.com/?q=Griffith&ll=34.05,-118.24', { query: 'Griffith' }],
  ['https://maps.apple.com/?ll=34.1184,-118.3004, see you', unnamed],
  ['94.1184, -118.3004', { query: '94.1184, -118.3004' }],
  ['12 34', { query: '12 34' }],
  ['https://maps.apple.com/?address=2800%20E%20Observatory&ll=34.1184,-118.3004&q=Griffith%20Observatory', named],
  ['https://maps.apple.com/place?coordinate=34.1184%2C-118.3004&name=Griffith+Observatory', named],
  ['maps.apple.com/?address=1+World+Way', { query: '1 World Way' }],
  ['See you at https://maps.google.com/?q=34.1184,-118.3004', unnamed],
  ['https://www.google.com/maps/place/Griffith+Observatory/@34.2,-118.4,17z/data=!8m2!3d34.1184!4d-118.3004!16z', named],
  ['https://www.google.co.jp/maps/place/%E6%9D%B1%E4%BA%AC/@35.6,139.7,9z', { query: '東京' }],
  ['https://www.google.com/maps/search/?api=1&query=34.1184%2C-118.3004', unnamed],
  ['https://www.google.com/maps/dir/Home/B&Q+100%/@34.2,-118.4,12z', { query: 'B&Q 100%' }],
  ['https://maps.app.goo.gl/AbC123', 'unreadableLink'],
  ['https://maps.apple/p/AbC123', 'unreadableLink'],
  ['https://example.com/?q=34.1184,-118.3004', 'unreadableLink'],
  ['https://[', 'unreadableLink'],
])('%s is read as %j', (text, read) => {
  expect(readPasted(text)).toEqual(read);
});
