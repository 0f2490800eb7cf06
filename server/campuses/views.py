from uuid import UUID

from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.requests import AuthenticatedRequest
from accounts.selectors import load_account
from accounts.serializers import AccountSerializer
from campuses import memberships, selectors, serializers, services
from core.schema import describe_operation
from core.serializers import PageQuerySerializer


class CollegeListView(APIView):
    @describe_operation("listColleges", {200: serializers.CollegePageSerializer}, parameters=[PageQuerySerializer])
    def get(self, request: AuthenticatedRequest) -> Response:
        page = selectors.list_colleges(**PageQuerySerializer.parse_input(request.query_params))
        return Response(serializers.CollegePageSerializer(page).data)

    @describe_operation(
        "createCollege", {201: serializers.CollegeSerializer}, request=serializers.CollegeRequestSerializer
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        values = serializers.CollegeRequestSerializer.parse_input(request.data)
        college = services.create_college(request.user, **values)
        return Response(serializers.CollegeSerializer(selectors.summarize_entry(college)).data, status=201)


class BatchListView(APIView):
    @describe_operation("listBatches", {200: serializers.BatchPageSerializer}, parameters=[PageQuerySerializer])
    def get(self, request: AuthenticatedRequest, college_id: UUID) -> Response:
        page = selectors.list_batches(college_id, **PageQuerySerializer.parse_input(request.query_params))
        return Response(serializers.BatchPageSerializer(page).data)

    @describe_operation("createBatch", {201: serializers.BatchSerializer}, request=serializers.BatchRequestSerializer)
    def post(self, request: AuthenticatedRequest, college_id: UUID) -> Response:
        values = serializers.BatchRequestSerializer.parse_input(request.data)
        batch = services.create_batch(request.user, college_id, **values)
        return Response(serializers.BatchSerializer(selectors.summarize_entry(batch)).data, status=201)


class SectionListView(APIView):
    @describe_operation("listSections", {200: serializers.SectionPageSerializer}, parameters=[PageQuerySerializer])
    def get(self, request: AuthenticatedRequest, batch_id: UUID) -> Response:
        page = selectors.list_sections(batch_id, **PageQuerySerializer.parse_input(request.query_params))
        return Response(serializers.SectionPageSerializer(page).data)

    @describe_operation(
        "createSection", {201: serializers.SectionSerializer}, request=serializers.SectionRequestSerializer
    )
    def post(self, request: AuthenticatedRequest, batch_id: UUID) -> Response:
        """Creates the section with an empty timetable. The caller joins it as its maintainer."""
        values = serializers.SectionRequestSerializer.parse_input(request.data)
        section = services.create_section(request.user, batch_id, **values)
        return Response(serializers.SectionSerializer(selectors.summarize_entry(section)).data, status=201)


class MembershipView(APIView):
    @describe_operation("setMembership", {200: AccountSerializer}, request=serializers.MembershipRequestSerializer)
    def put(self, request: AuthenticatedRequest) -> Response:
        memberships.set_membership(request.user, **serializers.MembershipRequestSerializer.parse_input(request.data))
        return Response(AccountSerializer(load_account(request.user)).data)


class MemberListView(APIView):
    @describe_operation("listMembers", {200: serializers.MemberPageSerializer}, parameters=[PageQuerySerializer])
    def get(self, request: AuthenticatedRequest, section_id: UUID) -> Response:
        """Lists the caller's own section, maintainers first."""
        page = selectors.list_members(request.user, section_id, **PageQuerySerializer.parse_input(request.query_params))
        return Response(serializers.MemberPageSerializer(page).data)


class MaintainerView(APIView):
    @describe_operation("addMaintainer", {204: None})
    def put(self, request: AuthenticatedRequest, section_id: UUID, user_id: UUID) -> Response:
        memberships.set_maintainer(request.user, section_id, user_id, is_maintainer=True)
        return Response(status=204)

    @describe_operation("removeMaintainer", {204: None})
    def delete(self, request: AuthenticatedRequest, section_id: UUID, user_id: UUID) -> Response:
        memberships.set_maintainer(request.user, section_id, user_id, is_maintainer=False)
        return Response(status=204)
