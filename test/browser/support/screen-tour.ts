/** Opens every screen and dialog in turn, and calls `checkScreen` with the name of each. */
export async function visitEveryScreen(app, checkScreen) {
  async function visitAndReturn(buttonName, closeButtonName = 'Back') {
    await app.tapButton(buttonName);
    await checkScreen(String(buttonName));
    await app.tapButton(closeButtonName);
  }

  await checkScreen('Empty start');
  await app.openBodyEditor();
  await app.tapButton(/^Your own ranges/);
  await app.tapButton('Save');
  await checkScreen('Body editor with errors');
  await app.fillBodyForm({
    name: 'The big swim spa behind the guest house',
    type: 'Swim spa',
    volume: '6000',
    sanitizer: 'Salt system',
    saltSystem: '1,500',
  });
  await checkScreen('Body editor');
  await app.tapButton('Save');
  await visitAndReturn(/^Trends/);
  await checkScreen('Empty dashboard');

  await app.tapButton('Settings');
  await checkScreen('Settings');
  await visitAndReturn('Safe handling');
  await visitAndReturn('Privacy');
  await visitAndReturn('Delete all data', 'Close');
  await app.tapButton('Buy for $19.99');
  await app.tapButton('Back');

  for (const pH of [7.5, 7.8, 8]) {
    await app.saveTest({ freeCl: 4, pH });
    await checkScreen(`Dashboard at pH ${pH}`);
  }
  await app.takeTest({ freeCl: 0, pH: 8, alkalinity: 180, phosphatePpb: 300 }, { foam: 'heavy' });
  await app.tapButton('Back');
  await app.tapButton('Back');
  await checkScreen('Readings');
  await app.tapButton('Next: how it looks');
  await checkScreen('Condition');
  await app.tapButton('See results');
  await app.tapButton(/Remove phosphate\. Details/);
  await checkScreen('Results');
  await visitAndReturn('Use another product', 'Close');
  await app.tapButton('Save');

  await visitAndReturn('Test history');
  await visitAndReturn('Trends');
  await app.expectDashboard();
  if (await app.getControl('button', /Switch water body$/).isVisible())
    await visitAndReturn(/Switch water body$/, 'Close');
  await app.openDrain();
  await visitAndReturn('Log drain & refill', 'Close');
  await app.logDrain();
  await checkScreen('Drain');

  for (const path of ['/voice/needs', '/voice/drain?body=unknown', '/missing']) {
    await app.page.goto(path);
    await checkScreen(path);
  }
}
