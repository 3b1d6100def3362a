<!doctype html>
<html lang="{{ language }}" dir="{{ direction }}">
  <body style="margin: 0; padding: 24px; background: #f7f7f7; color: #1b1020; font: 16px/1.5 system-ui, sans-serif">
    <div style="max-width: 420px; margin: 0 auto; padding: 32px; border-radius: 24px; background: #fff; text-align: center">
      <p style="margin: 0; color: #d12a45; font-size: 28px; font-weight: 800">Posy</p>
      <p>{{ introduction }}</p>
      <p dir="ltr" style="padding: 16px; border-radius: 16px; background: #fff0f3; font-size: 32px; font-weight: 800; letter-spacing: 8px">{{ code }}</p>
      <p>{{ validity }}</p>
      <p style="margin: 0; color: #666; font-size: 13px">{{ disclaimer }}</p>
    </div>
  </body>
</html>
