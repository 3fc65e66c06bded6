const MIN_LEAD_TIME_MS = 2 * 60 * 60_000;

/** Returns a demo event with a building, which starts late enough for every reminder lead time. */
export async function findFutureEvent(app) {
    const { items } = await app.requestApi('GET /events?campusId=north');
    return items.find(
        event => event.buildingId && Date.parse(event.start) > Date.now() + MIN_LEAD_TIME_MS,
    );
}

export async function addReminder(page) {
    await page.getByRole('button', { name: 'Add reminder' }).click();
    await page.getByRole('radio', { name: '30 minutes before' }).click();
}
