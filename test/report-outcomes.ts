import { ALKALINITY_DRAWS, percent, treatWaters } from './support/outcomes';

for (const [drawName, drawAlkalinity] of Object.entries(ALKALINITY_DRAWS)) {
  const waters = treatWaters(drawAlkalinity, 20_000, 7);
  const balanceableWaters = waters.filter((water) => water.byChemicals);
  console.log(`Alkalinity drawn ${drawName}, ${waters.length} waters`);
  console.table({
    'One plan, where chemicals alone can (%)': percent(balanceableWaters, 'afterOne').toFixed(1),
    'The same, strip misread (%)': percent(balanceableWaters, 'whenMisread').toFixed(1),
    'All waters, one plan (%)': percent(waters, 'afterOne').toFixed(1),
    'All waters, by the third test (%)': percent(waters, 'afterThree').toFixed(1),
    'Lowest pH after an acid portion': Math.min(...waters.map((water) => water.lowestPh)).toFixed(
      2,
    ),
  });
}
