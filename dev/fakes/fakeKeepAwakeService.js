export function createFakeKeepAwakeService() {
    const service = {
        isActive: false,
        async activate() {
            service.isActive = true;
        },
        async deactivate() {
            service.isActive = false;
        },
    };
    return service;
}
