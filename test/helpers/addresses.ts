export const TEST_ADDRESS = {line: '18 Lakeview Road', city: 'Springfield', postcode: '62704'};
export const OTHER_ADDRESS = {line: '4 Mill Lane', city: 'Decatur', postcode: '62521'};
