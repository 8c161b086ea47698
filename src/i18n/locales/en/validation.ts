export const validation = {
  required: 'This is required.',
  too_long: 'Use {{characterLimit}} characters or fewer.',
  invalid_email: 'Enter an e-mail address like name@example.com.',
  invalid_phone: 'Enter 7 to 15 digits, with an optional + in front.',
  password_too_short: 'Use at least 8 characters.',
  invalid_sign_in_code: 'Enter all 6 digits.',
  invalid_gift_card_code: 'A gift card code has 16 letters and digits.',
  invalid_date: 'Choose a valid date.',
  invalid_interval: 'Enter a whole number from 1 to 60.',
};
